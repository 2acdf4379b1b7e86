import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { failedWith } from '#app/api/ApiError.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { FailureNotice, Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Disclaimer } from '#app/components/domain/Disclaimer.tsx';
import { BusyView } from '#app/components/state/BusyView.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { FailureView } from '#app/components/state/FailureView.tsx';
import { NeedsConnectionView } from '#app/components/state/NeedsConnectionView.tsx';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { PaywallScreen } from '#app/screens/paywall/index.ts';
import { useIsPro } from '#app/store/session/hooks.ts';
import { SuggestionCard } from './SuggestionCard.tsx';
import { useCoach } from './useCoach.ts';

function Review({ review, answering, suggestions }: ReturnType<typeof useCoach>) {
  const navigation = useAppNavigation();
  if (!useIsConnected()) {
    return (
      <NeedsConnectionView detail="The coach runs on our server. Your routine works offline." />
    );
  }
  if (review.isFetching || review.isPending) return <BusyView label="Looking over your routine…" />;
  if (review.error)
    return <FailureView error={review.error} onRetry={() => void review.refetch()} />;
  if (!suggestions.length) {
    return (
      <EmptyView
        icon="checkmark-done"
        tone="good"
        title="Nothing to change"
        detail="Look in again after a new product or a change in your skin. The coach leaves prescriptions to your doctor."
      >
        <ActionButton
          label="See my routine"
          kind="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Routines' })}
        />
      </EmptyView>
    );
  }
  return (
    <>
      <Text ink="secondary">
        From your profile, routine, scans and the last 30 days of your journal, most pressing first.
      </Text>
      {suggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          busy={answering.isPending && answering.variables.id === suggestion.id}
          onAnswer={answering.mutate}
        />
      ))}
    </>
  );
}

function Coach() {
  const coach = useCoach();
  const { data: movedOn, error } = coach.answering;
  if (failedWith(coach.review.error, 'pro_required')) return <PaywallScreen />;
  return (
    <Screen
      title="Routine coach"
      footer={
        movedOn ? (
          <Notice tone="mixed" title="Nothing was changed" detail={movedOn} />
        ) : (
          error && <FailureNotice error={error} />
        )
      }
    >
      <Review {...coach} />
      <Disclaimer />
    </Screen>
  );
}

export function CoachScreen() {
  return useIsPro() ? <Coach /> : <PaywallScreen />;
}
