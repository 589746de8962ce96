import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../shared/AppText';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { DiscardSheet } from '../shared/DiscardSheet';
import { Screen } from '../shared/Screen';
import { StackHeader } from '../shared/StackHeader';
import { EDITOR_NAMES, EDITORS, EditorSheet, type EditorName } from './EditorSheet';
import { LevelPicker } from './LevelPicker';
import { PreviewSection } from './PreviewSection';
import { RaceEssentials } from './RaceEssentials';
import { SaveRaceButton } from './SaveRaceButton';
import { OptionalRows, TrainingRows } from './SetupRows';
import { useBackGuard } from './useBackGuard';
import { useRaceFields } from './useRaceFields';
import { colors, spacing } from '@/constants/theme';
import type { RaceFormValues } from '@/domain/raceSetup/formValues';
import { parseRaceForm, type RaceFormErrors } from '@/domain/raceSetup/parseRaceForm';
import { useRaceForm } from '@/hooks/useRaceForm';
import { useRacePreview } from '@/hooks/useRacePreview';
import { useTraining } from '@/hooks/useTraining';

interface RaceSetupFlowProps {
  mode: 'create' | 'edit';
  onSaved: () => void;
  onBack: () => void;
  onSkip?: () => void;
  /** Replaces the default header. `requestBack` calls `onBack`, after asking where there are edits. */
  renderHeader?: (requestBack: () => void) => ReactNode;
}

export function RaceSetupFlow({
  mode,
  onSaved,
  onBack,
  onSkip,
  renderHeader,
}: RaceSetupFlowProps): ReactElement {
  const { t } = useTranslation();
  const currentTraining = useTraining();
  const training = mode === 'edit' ? currentTraining : null;
  const formState = useRaceForm(training?.race ?? null);
  const { form, values, context } = formState;
  const fields = useRaceFields(formState);
  const scrollRef = useRef<ScrollView>(null);
  const { sheetProps, requestBack, allowLeave } = useBackGuard(form.formState.isDirty, onBack);

  // The preview keeps the values from when an editor opened, so that typing never rebuilds a plan.
  const [editor, setEditor] = useState<{ name: EditorName; initialValues: RaceFormValues } | null>(
    null,
  );
  const preview = useRacePreview(
    parseRaceForm(editor?.initialValues ?? values, context).setup,
    training,
  );
  const openEditor = (name: EditorName): void => setEditor({ name, initialValues: values });
  const scrollToTop = (): void => scrollRef.current?.scrollTo({ y: 0 });

  function handleSaved(): void {
    allowLeave();
    onSaved();
  }

  function handleInvalid(errors: RaceFormErrors): void {
    const editorName = EDITOR_NAMES.find((name) =>
      EDITORS[name].fields.some((field) => errors[field]),
    );
    if (errors.distance || errors.date || !editorName) scrollToTop();
    else openEditor(editorName);
  }

  function handleSkip(): void {
    allowLeave();
    onSkip?.();
  }

  const isOnboarding = renderHeader !== undefined;
  const needsLevel = !context.base && !values.level;
  const footer = (!needsLevel || onSkip) && (
    <>
      {!needsLevel && (
        <SaveRaceButton
          mode={mode}
          formState={formState}
          onInvalid={handleInvalid}
          onSaved={handleSaved}
        />
      )}
      {onSkip && (
        <Button label={t('raceSetup.skip')} variant="ghost" size="small" onPress={handleSkip} />
      )}
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      tint={isOnboarding ? colors.accent : undefined}
      header={
        renderHeader?.(requestBack) ?? (
          <StackHeader title={t(`raceSetup.title.${mode}`)} onLeadingPress={requestBack} />
        )
      }
      footer={footer}
    >
      {mode === 'create' && (
        <AppText
          variant={isOnboarding ? 'title' : 'subtitle'}
          role="heading"
          style={isOnboarding && styles.onboardingHeading}
        >
          {t(needsLevel ? 'raceSetup.level.heading' : 'raceSetup.heading')}
        </AppText>
      )}
      {needsLevel ? (
        <>
          <AppText>{t('raceSetup.level.intro')}</AppText>
          <LevelPicker fields={fields} />
        </>
      ) : (
        <>
          <RaceEssentials fields={fields} />
          <PreviewSection fields={fields} preview={preview} onAlternativeApplied={scrollToTop} />
          <TrainingRows fields={fields} onEdit={openEditor} />
          <OptionalRows
            fields={fields}
            onEdit={openEditor}
            isGoalSupported={preview?.isGoalSupported ?? true}
          />
        </>
      )}
      <Banner
        icon={Stethoscope}
        title={t('raceSetup.doctor.title')}
        message={t('raceSetup.doctor.message')}
      />
      {editor && <EditorSheet name={editor.name} fields={fields} onClose={() => setEditor(null)} />}
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  onboardingHeading: { marginTop: spacing.md },
});
