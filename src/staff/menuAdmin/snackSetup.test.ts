import { components, menu } from '../../../dev/fakeApi/fixtures/catalog';
import type { ComponentGroup } from '../../api';
import { hasEnoughComponents } from './snackSetup';

function buildMenu(group: Partial<ComponentGroup>) {
  return {
    ...menu,
    componentGroups: [{ ...menu.componentGroups[0]!, ...group }],
  };
}

describe('hasEnoughComponents', () => {
  it('accepts groups that can all meet their minPick', () => {
    expect(hasEnoughComponents(menu)).toBe(true);
  });

  it('rejects a group with fewer components than its minPick', () => {
    expect(
      hasEnoughComponents(
        buildMenu({ minPick: 2, components: [components.ham] }),
      ),
    ).toBe(false);
  });

  it('counts an unavailable component', () => {
    expect(
      hasEnoughComponents(
        buildMenu({
          minPick: 1,
          components: [{ ...components.ham, available: false }],
        }),
      ),
    ).toBe(true);
  });

  it('rejects optional groups that are all empty', () => {
    expect(hasEnoughComponents(buildMenu({ minPick: 0, components: [] }))).toBe(
      false,
    );
  });
});
