import { useState } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import ConfirmDialog from '../components/ConfirmDialog';
import IconTile from '../components/IconTile';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import StackHeader from '../components/StackHeader';
import { useIsOffline } from '../hooks/useIsOffline';
import { useRequestDeletion } from '../hooks/useSession';

const ERASURE_PERIOD_DAYS = 30;

const CONSEQUENCES = [
  {
    icon: 'log-out',
    title: 'Straight away',
    text: "You are signed out on every phone and can't sign in again.",
  },
  {
    icon: 'trash',
    title: `Within ${ERASURE_PERIOD_DAYS} days`,
    text: "The office deletes your login, contact details, addresses and saved items. You can't use your points.",
  },
  { icon: 'receipt', title: 'What is kept', text: 'Your orders are kept for tax records.' },
];

export default function DeleteAccountScreen() {
  const isOffline = useIsOffline();
  const deletionRequest = useRequestDeletion();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      offlineMessage="Connect to send your request."
      footer={
        <Button
          title="Request deletion"
          variant="danger"
          isDisabled={isOffline}
          onPress={() => setIsConfirmOpen(true)}
        />
      }
    >
      <ScrollContent>
        <AppText variant="title" role="heading">
          What happens next
        </AppText>
        <Card hasDividers>
          {CONSEQUENCES.map(({ icon, title, text }) => (
            <ListRow key={title} leading={<IconTile icon={icon} />} title={title} subtitle={text} />
          ))}
        </Card>
      </ScrollContent>
      {isConfirmOpen && (
        <ConfirmDialog
          title="Delete your account?"
          message={`You are signed out now, and your details are deleted within ${ERASURE_PERIOD_DAYS} days. Orders are kept for tax records.`}
          confirmTitle="Delete my account"
          cancelTitle="Keep my account"
          isDestructive
          isLoading={deletionRequest.isPending}
          isConfirmDisabled={isOffline}
          error={deletionRequest.error}
          onConfirm={deletionRequest.mutate}
          onCancel={() => setIsConfirmOpen(false)}
        />
      )}
    </Screen>
  );
}
