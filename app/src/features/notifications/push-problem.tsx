import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/theme';
import { useHasPushPermission, useIsAnyToggleOn } from './push-queries';
import { usePushRegistration } from './use-push-registration';

interface PushProblemProps {
  /** The last permission request was refused. */
  wasRefused: boolean;
  onRequestPermission: () => void;
}

/** Says why pushes cannot reach this phone and what to do. Renders nothing when they can. */
export function PushProblem({ wasRefused, onRequestPermission }: PushProblemProps) {
  const hasPermission = useHasPushPermission();
  const isAnyToggleOn = useIsAnyToggleOn();
  const { isError, isFetching, refetch } = usePushRegistration();

  if (hasPermission === false && wasRefused) {
    return (
      <ProblemBanner
        problem="refused"
        icon="cog-outline"
        onPress={() => void Linking.openSettings()}
      />
    );
  }
  // The toggles belong to the account, so they can be on in a phone that was never asked.
  if (hasPermission === false && isAnyToggleOn) {
    return <ProblemBanner problem="notAllowed" icon="bell-outline" onPress={onRequestPermission} />;
  }
  if (isError && isAnyToggleOn) {
    return (
      <ProblemBanner
        problem="notRegistered"
        icon="refresh"
        isLoading={isFetching}
        onPress={() => void refetch()}
      />
    );
  }
  return null;
}

interface ProblemBannerProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  problem: 'refused' | 'notAllowed' | 'notRegistered';
}

function ProblemBanner({ problem, ...buttonProps }: ProblemBannerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.problem}>
      <Banner icon="bell-off-outline" message={t(`notifications.problems.${problem}.message`)} />
      <Button label={t(`notifications.problems.${problem}.action`)} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: spacing.sm },
});
