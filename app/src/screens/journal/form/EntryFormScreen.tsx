import { AREA_TITLES, careFor, FACTOR_TITLES, SYMPTOM_TITLES } from '@dewprint/core/insights';
import { MAX_NOTE_LENGTH } from '@dewprint/core/records';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { TextField } from '#app/components/base/TextField.tsx';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';
import { useToday } from '#app/hooks/useToday.ts';
import type { EntryFields } from '#app/journal/drafts.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { CareNotice } from '../CareNotice.tsx';
import { DayField } from '../DayField.tsx';
import { KindTiles } from '../KindTiles.tsx';
import { ChipsField } from './ChipsField.tsx';
import { PhotosField } from './PhotosField.tsx';
import { ProductsField } from './ProductsField.tsx';
import { SeverityField } from './SeverityField.tsx';
import { useEntryForm } from './useEntryForm.ts';

export function EntryFormScreen({ route, navigation }: ScreenProps<'EntryForm'>) {
  const today = useToday();
  const form = useEntryForm(route.params);
  const { fields, change } = form;

  function save() {
    const entryId = form.save();
    if (!entryId || !navigation.isFocused()) return;
    // A new bad day opens, since its page says what changed and whether to seek advice.
    if (!form.saved && fields.kind !== 'goodDay') return navigation.replace('Entry', { entryId });
    showSnackbar('Entry saved');
    navigation.goBack();
  }

  return (
    <Screen
      title={form.saved ? 'Edit entry' : 'New entry'}
      ground="white"
      footer={
        <ActionButton label="Save entry" busy={form.pickingId !== undefined} onPress={save} />
      }
    >
      {form.isResumed && (
        <Notice icon="create-outline" title="Your draft is as you left it">
          <ActionButton label="Discard draft" kind="secondary" compact onPress={form.discard} />
        </Notice>
      )}
      <KindTiles chosen={fields.kind} onChoose={(kind) => change({ kind })} />
      <DayField
        label="Date"
        value={fields.date}
        latest={today}
        onChange={(date) => change({ date })}
      />
      {fields.severity !== null && (
        <SeverityField value={fields.severity} onChange={(severity) => change({ severity })} />
      )}
      <TextField
        label="Note"
        multiline
        placeholder="How does it look and feel?"
        maxLength={MAX_NOTE_LENGTH}
        hint={`${fields.note.length} of ${MAX_NOTE_LENGTH} characters`}
        value={fields.note}
        onChangeText={(note) => change({ note })}
      />
      <UrgentAdvice fields={{ ...fields, symptoms: [] }} />
      <ProductsField form={form} />
      {fields.kind !== 'goodDay' && (
        <>
          <ChipsField
            title="Symptoms"
            titles={SYMPTOM_TITLES}
            chosen={fields.symptoms}
            onChange={(symptoms) => change({ symptoms })}
          />
          <UrgentAdvice fields={{ ...fields, note: '' }} />
          <ChipsField
            title="Areas"
            titles={AREA_TITLES}
            chosen={fields.areas}
            onChange={(areas) => change({ areas })}
          />
        </>
      )}
      <PhotosField form={form} />
      <ChipsField
        title="Other factors"
        titles={FACTOR_TITLES}
        chosen={fields.factors}
        onChange={(factors) => change({ factors })}
      />
    </Screen>
  );
}

/** Urgent advice does not wait for Save: it appears beneath the field that calls for it. */
function UrgentAdvice({ fields }: { fields: EntryFields }) {
  const advice = careFor(fields, []);
  const urgent = advice?.level === 'urgent' ? advice : null;
  useAnnouncement(urgent && `${urgent.title}. ${urgent.detail}`);
  return <CareNotice advice={urgent} />;
}
