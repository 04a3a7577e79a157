import Info from 'lucide-react-native/icons/info';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { grouped } from '@alcove/common/numbers.js';
import { Button } from '../../components/common/Button.jsx';
import { Header } from '../../components/common/Header.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Benefits } from '../../components/founders/Benefits.jsx';
import { OfferActions } from '../../components/founders/OfferActions.jsx';
import { OfferHeading } from '../../components/founders/OfferHeading.jsx';
import { OfferTerms } from '../../components/founders/OfferTerms.jsx';
import { PurchaseNotice } from '../../components/founders/PurchaseNotice.jsx';
import { ALL_PLACES } from '../../components/founders/words.js';
import { useCramped } from '../../hooks/useCramped.js';
import { useFounderOfferQuery, usePurchaseProgressQuery } from '../../store/slices/founders.js';
import { selectMe, selectOnline } from '../../store/slices/session.js';
import { colors } from '../../utils/theme.js';

const NOT_ON_SALE = 'This version of Alcove cannot take subscriptions. Everything else is free.';

export function FounderOfferScreen({ navigation }) {
  const me = useSelector(selectMe);
  // The argument only makes it ask again when the connection comes back.
  const query = useFounderOfferQuery(useSelector(selectOnline));
  const { data: progress } = usePurchaseProgressQuery();
  const cramped = useCramped();
  const header = <Header title={me.isFounder ? 'Your subscription' : 'Founder offer'} back />;

  if (!query.data || !progress?.standing) {
    return (
      <Screen scroll header={header}>
        {progress?.unsent ? <PurchaseNotice progress={progress} /> : null}
        <QueryState query={{ ...query, data: undefined }} />
      </Screen>
    );
  }

  const { price, storeProblem, canRestore } = query.data;
  const { standing } = progress;
  const isEligible = me.isFounder || standing.open;
  const mayBuy = me.isFounder ? standing.subscription?.status === 'expired' : standing.open;
  const actions = canRestore ? (
    <OfferActions price={mayBuy ? price : null} progress={progress} />
  ) : null;

  return (
    <Screen
      // With the buttons at the end, a new founder has to be taken back up to their number.
      key={cramped && me.isFounder}
      scroll
      header={header}
      footer={cramped ? null : actions}
      contentStyle={!isEligible && styles.centred}
      footerStyle={styles.footer}
    >
      <OfferHeading me={me} standing={standing} />
      {mayBuy && !price ? (
        <Notice tone="info" icon={Info} text={storeProblem ?? NOT_ON_SALE}>
          {storeProblem ? (
            <Button
              small
              variant="secondary"
              label="Try again"
              loading={query.isFetching}
              onPress={() => query.refetch()}
            />
          ) : null}
        </Notice>
      ) : null}
      {isEligible ? <Benefits /> : null}
      <Notice
        tone="founder"
        icon={UsersRound}
        text={`See the Wall: ${grouped(standing.total)} of ${ALL_PLACES}`}
        onPress={() => navigation.navigate('FoundersWall')}
      />
      {isEligible && price ? <OfferTerms price={price} /> : null}
      {cramped ? actions : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
