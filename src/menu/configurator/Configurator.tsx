import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Component, ComponentGroup, Item } from '../../api';
import type { ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/Toast';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { spacing } from '../../theme';
import { ComponentGrid } from './ComponentGrid';
import { ConfiguratorFooter } from './ConfiguratorFooter';
import { ConfiguratorHeader } from './ConfiguratorHeader';
import type { StepButton } from './PriceBar';
import {
  getStepGroups,
  isGroupValid,
  refreshSelections,
  toggleSelection,
} from './selections';
import { SnackNotices } from './SnackNotices';
import { StepTabs } from './StepTabs';

interface ConfiguratorProps {
  item: Item;
  componentGroups: ComponentGroup[];
  /** The components of the cart line that is being edited. */
  initialComponents?: Component[];
  onSubmit: (components: Component[]) => void;
}

export function Configurator({
  item,
  componentGroups,
  initialComponents,
  onSubmit,
}: ConfiguratorProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [stepIndex, setStepIndex] = useState(0);
  const [selections, setSelections] = useState(initialComponents ?? []);
  const groups = getStepGroups(componentGroups);
  const group = groups[stepIndex];
  const components = refreshSelections(groups, selections);
  const invalidGroup = groups.find(
    candidate => !isGroupValid(candidate, components),
  );
  const isEditing = initialComponents !== undefined;
  const isLastStep = stepIndex >= groups.length - 1;
  const isSubmitStep = isEditing || isLastStep;
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep =
    stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;

  const submitButton: ButtonProps = {
    label: t(isEditing ? 'common.save' : 'configurator.add'),
    disabled: isOffline || invalidGroup !== undefined,
    onPress: () => onSubmit(components),
  };
  const nextButton: ButtonProps = {
    label: t('configurator.next'),
    trailingIcon: 'arrow-forward',
    disabled: group && !isGroupValid(group, components),
    onPress: showNextStep,
  };

  function getStepButton(): StepButton | undefined {
    // While editing, Save is the main button of every step.
    if (isEditing && !isLastStep) {
      return {
        label: t('configurator.next'),
        icon: 'arrow-forward',
        onPress: showNextStep,
      };
    }
    return (
      showPreviousStep && {
        label: t('common.back'),
        icon: 'arrow-back',
        onPress: showPreviousStep,
      }
    );
  }

  function toggleComponent(
    componentGroup: ComponentGroup,
    component: Component,
  ): void {
    const result = toggleSelection(components, componentGroup, component);
    if ('selections' in result) {
      setSelections(result.selections);
      return;
    }
    const values = {
      name: component.name,
      group: componentGroup.name,
      maximum: componentGroup.maxPick,
    };
    showToast(t(`configurator.errors.${result.error}`, values), 'info');
  }

  return (
    <>
      <ConfiguratorHeader components={components} />
      <StepTabs
        groups={groups}
        selections={components}
        stepIndex={stepIndex}
        onChange={setStepIndex}
      />
      <ScrollContent key={group?.id} contentContainerStyle={styles.content}>
        {isSubmitStep && invalidGroup && invalidGroup !== group && (
          <Notice
            tone="warning"
            message={t('configurator.missing', { group: invalidGroup.name })}
            action={{
              label: t('configurator.choose'),
              onPress: () => setStepIndex(groups.indexOf(invalidGroup)),
            }}
          />
        )}
        {group && (
          <ComponentGrid
            group={group}
            selections={components}
            onToggle={component => toggleComponent(group, component)}
          />
        )}
        <SnackNotices item={item} components={components} />
      </ScrollContent>
      <ConfiguratorFooter
        snack={{ item, components }}
        mainButton={isSubmitStep ? submitButton : nextButton}
        stepButton={getStepButton()}
        onBack={showPreviousStep}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
