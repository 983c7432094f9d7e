import { shop } from '../../../dev/fakeApi/fixtures/catalog';
import { toShopFields, toShopValues, validateVatId } from './shopValues';

it('normalizes a VAT ID typed in groups and lower case', () => {
  expect(
    toShopFields({ ...toShopValues(shop), vatId: 'de 123 456 789' }).vatId,
  ).toBe('DE123456789');
});

it('rejects a tax number in place of a VAT ID', () => {
  expect(validateVatId('103/5678/9012')).toContain('DE123456789');
});
