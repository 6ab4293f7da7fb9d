import { Linking } from 'react-native';
import { useToast } from '../../context/ToastContext';
import Card from '../Card';
import MenuRow from './MenuRow';

/** The company's contact details. Renders nothing when it has none. */
export default function SupportCard({ company: { supportPhone, supportEmail } }) {
  const showToast = useToast();
  if (!supportPhone && !supportEmail) return null;

  function openUrl(url) {
    Linking.openURL(url).catch(() =>
      showToast('This phone has no app for that.', { tone: 'error' }),
    );
  }

  return (
    <Card hasDividers>
      {Boolean(supportPhone) && (
        <MenuRow
          icon="call"
          title="Call the office"
          subtitle={supportPhone}
          onPress={() => openUrl(`tel:${supportPhone.replace(/[^+\d]/g, '')}`)}
        />
      )}
      {Boolean(supportEmail) && (
        <MenuRow
          icon="mail"
          title="E-mail the office"
          subtitle={supportEmail}
          onPress={() => openUrl(`mailto:${supportEmail}`)}
        />
      )}
    </Card>
  );
}
