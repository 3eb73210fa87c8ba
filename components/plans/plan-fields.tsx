import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Question } from '@/components/check-in/question';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import {
  MAX_PLAN_TEXT_CHARACTERS,
  normalizePlanField,
  PLAN_ACTIONS,
  PLAN_TRIGGERS,
  type PlanText,
} from '@/domain/programme/plans';
import { countCharacters } from '@/domain/text';

interface PlanFieldProps {
  control: Control<PlanText>;
  name: keyof PlanText;
  presets: readonly string[];
}

function PlanField({ control, name, presets }: PlanFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  const selectionView = presets.includes(field.value) ? 'preset' : 'custom';
  // The list collapses after a selection, so that both halves of the plan fit on the screen.
  const [view, setView] = useState<'list' | 'preset' | 'custom'>(field.value === '' ? 'list' : selectionView);
  // Held apart from the form's value, so that selecting a preset does not discard it.
  const [customText, setCustomText] = useState(selectionView === 'custom' ? field.value : '');
  const customOption = t('programme.plans.custom');
  const title = t(`programme.plans.fields.${name}.title`);

  function validateText(text: string): boolean | string {
    if (normalizePlanField(name, text) === '') return t(`programme.plans.fields.${name}.missing`);
    return countCharacters(text) <= MAX_PLAN_TEXT_CHARACTERS;
  }

  function selectOption(option: string): void {
    setView(option === customOption ? 'custom' : 'preset');
    field.onChange(option === customOption ? customText : option);
  }

  function changeCustomText(text: string): void {
    setCustomText(text);
    field.onChange(text);
  }

  return (
    <Question title={title} error={fieldState.error?.message || undefined}>
      {view === 'list' && (
        <ChoiceChips
          label={title}
          options={[...presets, customOption].map((option) => ({ value: option, label: option }))}
          value={field.value !== '' && selectionView === 'custom' ? customOption : field.value}
          onChange={selectOption}
          wrap
        />
      )}
      {view === 'preset' && (
        <ListGroup>
          <ListRow
            title={field.value}
            subtitle={t('programme.plans.changeHint')}
            icon={name === 'trigger' ? 'flag-outline' : 'arrow-right-bottom'}
            onPress={() => setView('list')}
          />
        </ListGroup>
      )}
      {view === 'custom' && (
        <>
          <TextField
            label={t(`programme.plans.fields.${name}.label`)}
            placeholder={t(`programme.plans.fields.${name}.placeholder`)}
            autoFocus={customText === ''}
            autoCapitalize={name === 'trigger' ? 'none' : 'sentences'}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            maxCharacters={MAX_PLAN_TEXT_CHARACTERS}
            value={customText}
            onChangeText={changeCustomText}
            isLabelHidden
          />
          <Button
            label={t(`programme.plans.fields.${name}.showList`)}
            variant="text"
            isCompact
            onPress={() => setView('list')}
            style={{ alignSelf: 'flex-start', marginStart: -space.sm }}
          />
        </>
      )}
    </Question>
  );
}

export function PlanFields({ control }: Pick<PlanFieldProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  const triggers = PLAN_TRIGGERS.map((trigger) => t(`programme.plans.triggers.${trigger}`));
  const actions = PLAN_ACTIONS.map((action) => t(`programme.plans.actions.${action}`));
  return (
    <>
      <PlanField control={control} name="trigger" presets={triggers} />
      <PlanField control={control} name="action" presets={actions} />
    </>
  );
}
