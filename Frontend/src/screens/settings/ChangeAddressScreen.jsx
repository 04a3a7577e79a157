import { useState } from 'react';
import { AddressForm } from '../../components/auth/AddressForm.jsx';
import { CodeForm } from '../../components/auth/CodeForm.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { Header } from '../../components/common/Header.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { useBackStep } from '../../hooks/useBackStep.js';
import { useToast } from '../../hooks/useToast.js';
import {
  useChangeAddressMutation,
  useRequestAddressCodeMutation,
} from '../../store/slices/settings.js';

export function ChangeAddressScreen({ navigation }) {
  const [address, setAddress] = useState(null);
  const sending = useRequestAddressCodeMutation();
  const proving = useChangeAddressMutation();
  const toast = useToast();
  const written = address?.email ?? address?.phone;
  const startOver = () => setAddress(null);
  useBackStep(Boolean(address), startOver);

  function finish() {
    toast(`You now sign in with ${written}.`, 'good');
    navigation.goBack();
  }

  return (
    <Screen scroll header={<Header back={address ? startOver : true} title="New address" />}>
      <OfflineBanner text="You’re offline. Changing your address needs a connection." />
      <AppText role="heading" variant="title">
        {address ? 'Enter the code' : 'Where should your codes go?'}
      </AppText>
      {address ? (
        <>
          <AppText tone="quiet">
            A message is on its way to <AppText>{written}</AppText>. If another account uses that
            address, the message says so and holds no code.
          </AppText>
          <CodeForm
            address={address}
            action="Confirm"
            proving={proving}
            sending={sending}
            onProven={finish}
            onBack={startOver}
          />
        </>
      ) : (
        <>
          <AppText tone="quiet">
            Nothing changes until you enter the code sent to the new address. After that, the old
            one no longer opens this account.
          </AppText>
          <AddressForm note="Your devices stay signed in." sending={sending} onSent={setAddress} />
        </>
      )}
    </Screen>
  );
}
