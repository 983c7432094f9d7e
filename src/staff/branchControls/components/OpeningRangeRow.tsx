import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { spacing, typography } from '../../../theme';
import {
  isOvernightRange,
  parseClockTime,
  type RangeInput,
  type RangeProblems,
} from '../openingRanges';

const timeFields = [
  { name: 'open', labelKey: 'branchControls.hours.from' },
  { name: 'close', labelKey: 'branchControls.hours.until' },
] as const;

interface OpeningRangeRowProps {
  range: RangeInput;
  problems?: RangeProblems;
  onChange: (range: RangeInput) => void;
  /** Undefined for the only range of a day. */
  removal?: { label: string; onPress: () => void };
}

export function OpeningRangeRow({
  range,
  problems = {},
  onChange,
  removal,
}: OpeningRangeRowProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const FieldLayout = isTextLarge ? Column : Row;
  const labelHeight =
    typography.bodyStrong.lineHeight * useWindowDimensions().fontScale;
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        <FieldLayout fill gap="sm" align="stretch">
          {timeFields.map(({ name, labelKey }) => (
            <Column key={name} fill={!isTextLarge}>
              <TextField
                label={t(labelKey)}
                inputMode="decimal"
                selectTextOnFocus
                value={range[name]}
                error={
                  problems[name] &&
                  t(`branchControls.hours.problem.${problems[name]}`)
                }
                onChangeText={text => onChange({ ...range, [name]: text })}
                onBlur={() =>
                  onChange({
                    ...range,
                    [name]: parseClockTime(range[name]) ?? range[name],
                  })
                }
              />
            </Column>
          ))}
        </FieldLayout>
        {removal && (
          <IconButton
            {...removal}
            icon="trash-outline"
            variant="subtle"
            style={{ marginTop: labelHeight + spacing.xs + spacing.xxs }}
          />
        )}
      </Row>
      {isOvernightRange(range) && (
        <Row gap="xs">
          <Icon name="moon-outline" size={14} color="textSecondary" />
          <Text fill variant="caption" color="textSecondary">
            {t('branchControls.hours.endsNextDay')}
          </Text>
        </Row>
      )}
    </Column>
  );
}
