import { View } from 'react-native';
import { TermsLink } from '../../screens/auth/TermsLink.jsx';
import { AppText } from '../common/AppText.jsx';

export function OfferTerms({ price }) {
  return (
    <View>
      <AppText variant="small" tone="quiet" align="center">
        {`Your store account is charged ${price} each week until you cancel in the store’s subscription settings, at least a day before it renews. Your number, badge and place on the Wall are permanent, even if you cancel.`}
      </AppText>
      <TermsLink />
    </View>
  );
}
