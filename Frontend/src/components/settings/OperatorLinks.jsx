import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { useDevices } from '../../context/DevicesContext.js';
import { useToast } from '../../hooks/useToast.js';
import { useSignInOptionsQuery } from '../../store/slices/session.js';
import { ListRow } from '../common/ListRow.jsx';
import { Notice } from '../common/Notice.jsx';
import { Section } from './Section.jsx';

/** The terms and the contact address, where the server's operator has given them. */
export function OperatorLinks() {
  const { system } = useDevices();
  const toast = useToast();
  const { data, error, refetch } = useSignInOptionsQuery();
  const { termsUrl, contactEmail } = data ?? {};
  const linkTo = (url, otherwise) => ({
    role: 'link',
    chevron: true,
    onPress: () => system.openUrl(url).catch(() => toast(otherwise)),
  });

  if (error) {
    const text = 'The terms and the contact address did not load. Tap to try again.';
    return <Notice tone="caution" text={text} onPress={() => refetch()} />;
  }
  if (!termsUrl && !contactEmail) return null;
  return (
    <Section title="Who runs this server">
      {termsUrl ? (
        <ListRow
          icon={FileText}
          title="Terms of use"
          {...linkTo(termsUrl, `The terms are at ${termsUrl}`)}
        />
      ) : null}
      {contactEmail ? (
        <ListRow
          icon={Mail}
          title="Contact"
          detail={contactEmail}
          {...linkTo(`mailto:${contactEmail}`, `Write to ${contactEmail}`)}
        />
      ) : null}
    </Section>
  );
}
