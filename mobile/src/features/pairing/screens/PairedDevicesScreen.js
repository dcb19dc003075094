import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import * as yup from 'yup';

import { TextButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { CodeCard } from '../../../components/CodeCard';
import { useDialog } from '../../../components/Dialog';
import { FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useNow, useToday } from '../../../utils/clock';
import { formatRelativeDay, toIsoDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/format';
import { nameSchema } from '../../../utils/validation';
import { useMembership } from '../../account/AccountContext';
import { useCreatePairingCode, usePairedDevicesQuery, useRevokePairedDevice } from '../queries';

const POLL_INTERVAL_MS = 3000;
const schema = yup.object({ deviceName: nameSchema });

export function PairedDevicesScreen() {
  const { id: playerId, displayName } = useMembership();
  const firstName = getFirstName(displayName);
  const now = useNow();
  const createPairingCode = useCreatePairingCode(playerId);
  const [pairing, setPairing] = useState(null);
  const form = useValidatedForm(schema, { deviceName: `${firstName}’s phone` });
  const isUnexpired = pairing !== null && parseISO(pairing.expiresAt) > now;
  const query = usePairedDevicesQuery(playerId, {
    refetchInterval: isUnexpired && POLL_INTERVAL_MS,
  });

  const hasNewDevice =
    pairing !== null && query.data.some((device) => !pairing.knownDeviceIds.includes(device.id));
  if (hasNewDevice) setPairing(null);

  async function showCode(device) {
    setPairing({
      ...(await createPairingCode(device)),
      knownDeviceIds: query.data.map(({ id }) => id),
    });
  }

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title="Pair a device" subtitle={displayName} />}
      footer={
        <SubmitButton
          form={form}
          title={pairing ? 'Get a new code' : 'Get a pairing code'}
          onSubmit={showCode}
        />
      }
    >
      {(devices) => (
        <>
          <Text color="textMuted">
            A paired phone or tablet can log as {firstName}. It can’t see your email, your other
            profiles or your account settings.
          </Text>
          {isUnexpired ? (
            <CodeCard
              label="Pairing code"
              code={`${pairing.code.slice(0, 4)} ${pairing.code.slice(4)}`}
              caption={`On ${firstName}’s device, open Cagework and tap “I have a code”. It works once, until ${format(parseISO(pairing.expiresAt), 'h:mm a')}.`}
            />
          ) : (
            <FormTextField form={form} name="deviceName" label="Device name" icon="cellphone" />
          )}
          {devices.length > 0 && (
            <Section title="Paired devices">
              <RowGroup>
                {devices.map((device) => (
                  <DeviceRow key={device.id} playerId={playerId} device={device} />
                ))}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}

function DeviceRow({ playerId, device }) {
  const showDialog = useDialog();
  const today = useToday();
  const revokeDevice = useRevokePairedDevice(playerId);
  const name = device.deviceName ?? 'Unnamed device';

  function confirmRevocation() {
    showDialog({
      title: `Unpair ${name}?`,
      message: 'It’s signed out at once, and needs a new code to log again.',
      confirmTitle: 'Unpair device',
      onConfirm: () => revokeDevice(device.id),
    });
  }

  return (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={`Last used ${formatRelativeDay(toIsoDate(parseISO(device.lastUsedAt)), today)}`}
      trailing={
        <TextButton
          title="Unpair"
          label={`Unpair ${name}`}
          color="danger"
          onPress={confirmRevocation}
        />
      }
    />
  );
}
