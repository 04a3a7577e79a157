import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevices } from '../../context/DevicesContext.js';
import { useDialogs } from '../../context/DialogsContext.js';
import { useToast } from '../../hooks/useToast.js';
import { useInviteLinkQuery, useResetInviteMutation } from '../../store/slices/invites.js';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { Disc } from '../common/Disc.jsx';
import { Pending } from '../common/Pending.jsx';
import { Tappable } from '../common/Tappable.jsx';
import { InviteCodeSheet } from './InviteCodeSheet.jsx';

const RESET_QUESTION = {
  title: 'Reset your invite link?',
  body: 'The current link and QR code stop working, and you get new ones. Your friends and requests stay as they are.',
  action: 'Reset link',
  danger: true,
};

/** The member's own invite link, and the ways to pass it on. */
export function InviteCard() {
  const { system } = useDevices();
  const { confirm } = useDialogs();
  const toast = useToast();
  const { data: { url, pending } = {} } = useInviteLinkQuery();
  const [reset] = useResetInviteMutation();
  const [showsCode, setShowsCode] = useState(false);

  const failed = (verb) => () => toast(`The link could not be ${verb}. Try again.`, 'danger');
  const copy = () => system.copy(url).then(() => toast('Link copied.', 'good'), failed('copied'));
  const share = () => system.shareText(`Add me on Alcove: ${url}`).catch(failed('shared'));
  const askToReset = async () => (await confirm(RESET_QUESTION)) && reset();

  return (
    <Card style={styles.card}>
      <AppText variant="small" tone="quiet">
        Anyone who has it can ask to be your friend. You still decide.
      </AppText>
      <Pending
        pending={!url}
        label={
          pending
            ? 'Resetting… The old link works until this is sent.'
            : 'Your link will show once Alcove is reached.'
        }
        style={styles.well}
      >
        {url ? (
          <AppText variant="small" selectable numberOfLines={1} ellipsizeMode="middle">
            {url}
          </AppText>
        ) : null}
      </Pending>
      <View style={styles.tools}>
        <Tool label="Copy" icon={Copy} disabled={!url} onPress={copy} />
        <Tool label="Share" icon={Share2} disabled={!url} onPress={share} />
        <Tool label="QR code" icon={QrCode} disabled={!url} onPress={() => setShowsCode(true)} />
        <Tool label="Reset" icon={RotateCcw} disabled={!url} onPress={askToReset} />
      </View>
      {url ? (
        <InviteCodeSheet url={url} visible={showsCode} onClose={() => setShowsCode(false)} />
      ) : null}
    </Card>
  );
}

function Tool({ label, icon, ...control }) {
  return (
    <Tappable label={label} style={styles.tool} {...control}>
      <Disc icon={icon} size={44} />
      <AppText variant="small" tone="quiet">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  well: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: { flexGrow: 1, minWidth: 54, alignItems: 'center', gap: 6 },
});
