import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Problem } from '../../api';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/formatters';
import {
  combineFoodInformation,
  findFilteredAllergens,
  formatAllergens,
} from '../../menu/foodInformation';
import { useMenu } from '../../store/cachedQueries';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  calculateUnitCents,
  quantityChanged,
  type CartLine,
} from '../../store/slices/cartSlice';
import { selectSettings } from '../../store/slices/settingsSlice';
import { describeLineProblem, type LineFix } from '../lineFix';
import { replaceCartLine } from '../replaceCartLine';

interface LineNoticesProps {
  branchId: string;
  line: CartLine;
  isReadOnly: boolean;
  onEditSnack: () => void;
}

export function LineNotices(props: LineNoticesProps): ReactNode {
  const { line } = props;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { allergenFilter } = useAppSelector(selectSettings);
  if (line.problem) {
    return <ProblemNotice {...props} problem={line.problem} />;
  }
  const filteredAllergens = findFilteredAllergens(
    combineFoodInformation(line.item, line.components),
    allergenFilter,
  );
  return (
    <>
      {filteredAllergens.length > 0 && (
        <Notice
          tone="warning"
          message={t('cart.line.filteredAllergens', {
            names: formatAllergens(filteredAllergens),
          })}
        />
      )}
      {line.previousUnitCents !== undefined && (
        <Notice
          tone="info"
          icon="pricetag"
          message={t('cart.line.priceChanged', {
            price: formatPrice(calculateUnitCents(line)),
            previousPrice: formatPrice(line.previousUnitCents),
          })}
        />
      )}
    </>
  );
}

function ProblemNotice({
  branchId,
  line,
  problem,
  isReadOnly,
  onEditSnack,
}: LineNoticesProps & { problem: Problem }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reason, name, fix } = describeLineProblem(
    line,
    problem,
    useMenu(branchId).data,
  );

  const fixes: Record<LineFix, () => void> = {
    removeLine: () => dispatch(quantityChanged({ key: line.key, qty: 0 })),
    omitComponent: () => {
      const components = line.components.filter(
        ({ id }) => id !== problem.componentId,
      );
      dispatch(replaceCartLine(line.key, { ...line, components }));
    },
    editSnack: onEditSnack,
  };

  return (
    <Notice
      tone="danger"
      message={t(`cart.line.problem.${reason}`, { name })}
      action={
        isReadOnly
          ? undefined
          : { label: t(`cart.line.fix.${fix}`), onPress: fixes[fix] }
      }
    />
  );
}
