import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../../api';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { spacing, typography } from '../../../theme';
import {
  findRangeProblems,
  isOvernightRange,
  parseClockTime,
  type RangeInput,
  type RangeProblems,
} from '../openingRanges';

const emptyRange: RangeInput = { open: '', close: '' };

const timeFields = [
  { name: 'open', labelKey: 'branchControls.hours.from' },
  { name: 'close', labelKey: 'branchControls.hours.until' },
] as const;

interface OpeningRangesFieldProps {
  value: RangeInput[];
  onChange: (value: RangeInput[]) => void;
  shouldShowProblems: boolean;
}

/** Edits the opening ranges of one day. No range means closed. */
export function OpeningRangesField({
  value,
  onChange,
  shouldShowProblems,
}: OpeningRangesFieldProps): ReactNode {
  const { t } = useTranslation();
  const [rangesBeforeClosing, setRangesBeforeClosing] = useState([emptyRange]);
  const problems = shouldShowProblems ? findRangeProblems(value) : [];
  const state = value.length > 0 ? 'open' : 'closed';

  function changeState(nextState: typeof state): void {
    if (nextState === state) {
      return;
    }
    setRangesBeforeClosing(value);
    onChange(nextState === 'open' ? rangesBeforeClosing : []);
  }

  function replaceRange(rangeIndex: number, nextRange: RangeInput): void {
    onChange(
      value.map((range, index) => (index === rangeIndex ? nextRange : range)),
    );
  }

  function removeRange(rangeIndex: number): void {
    onChange(value.filter((_, index) => index !== rangeIndex));
  }

  return (
    <Column gap="md">
      <SegmentedControl
        options={[
          { value: 'open', label: t('branchControls.hours.open') },
          { value: 'closed', label: t('branchControls.hours.closed') },
        ]}
        value={state}
        onChange={changeState}
      />
      {value.map((range, index) => (
        <RangeRow
          key={index}
          range={range}
          problems={problems[index]}
          onChange={nextRange => replaceRange(index, nextRange)}
        >
          {value.length > 1 && (
            <IconButton
              icon="trash-outline"
              variant="subtle"
              label={t('branchControls.hours.removeRange', {
                number: index + 1,
              })}
              onPress={() => removeRange(index)}
              style={styles.removeButton}
            />
          )}
        </RangeRow>
      ))}
      {state === 'open' && value.length < limits.OpeningRanges.maxItems && (
        <Button
          label={t('branchControls.hours.addRange')}
          icon="add"
          variant="tint"
          size="medium"
          onPress={() => onChange([...value, emptyRange])}
        />
      )}
    </Column>
  );
}

interface RangeRowProps {
  range: RangeInput;
  problems?: RangeProblems;
  onChange: (range: RangeInput) => void;
  children: ReactNode;
}

function RangeRow({
  range,
  problems = {},
  onChange,
  children,
}: RangeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        {timeFields.map(({ name, labelKey }) => (
          <Column key={name} fill>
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
        {children}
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

const styles = StyleSheet.create({
  // Aligns the button with the inputs, below their labels.
  removeButton: {
    marginTop: typography.bodyStrong.lineHeight + spacing.xs + spacing.xxs,
  },
});
