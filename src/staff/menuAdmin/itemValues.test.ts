import { items } from '../../../dev/fakeApi/fixtures/catalog';
import { toItemFields, toItemValues } from './itemValues';

describe('toItemFields', () => {
  it('keeps the fields of an item that was not edited', () => {
    const item = {
      ...items.loaf,
      countryOfOrigin: 'Deutschland',
      leadTimeHours: 48,
    };
    const { id, available, isConfigurable, ...expected } = item;

    expect(toItemFields(toItemValues(item))).toMatchObject(expected);
  });

  it('clears the optional fields that were emptied', () => {
    const values = {
      ...toItemValues(items.loaf),
      netAmount: ' ',
      countryOfOrigin: '',
      leadTimeHours: '',
    };

    expect(toItemFields(values)).toMatchObject({
      netQuantity: null,
      countryOfOrigin: null,
      leadTimeHours: 0,
    });
  });

  it('parses a net quantity with a thousands separator', () => {
    const values = { ...toItemValues(items.loaf), netAmount: '1.000' };

    expect(toItemFields(values).netQuantity).toEqual({
      amount: 1000,
      unit: 'g',
    });
  });
});
