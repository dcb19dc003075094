import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useDialog } from '../../../components/Dialog';
import { useFormField } from '../../../components/form/formFields';
import { Section } from '../../../components/Section';
import { useServices } from '../../../services/ServicesContext';
import { enqueueMediaDeletion, enqueueUploads } from '../../../sync/queueActions';
import { toggleValue } from '../../../utils/collections';
import { MEDIA_LIMITS } from '../../../utils/limits';
import { useMembership } from '../../account/AccountContext';
import { showSaveToast } from '../../sessions/showSaveToast';
import { storeMediaFiles } from '../mediaFiles';
import { MediaGrid } from './MediaGrid';

function formatTitle(itemCount) {
  return `Photos and video · ${itemCount} of ${MEDIA_LIMITS.itemCount}`;
}

/** The picked files of a session that is not saved yet. */
export function FormMediaField({ form, name }) {
  const { value: files, onChange } = useFormField(form, name);

  return (
    <Section title={formatTitle(files.length)}>
      <MediaGrid
        items={files}
        remainingCount={MEDIA_LIMITS.itemCount - files.length}
        onAdd={(newFiles) => onChange([...files, ...newFiles])}
        onRemove={(file) => onChange(toggleValue(files, file))}
      />
    </Section>
  );
}

export function SessionMediaSection({ session }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const showDialog = useDialog();
  const isEditable = useMembership().canActFor(session.playerId);
  const { id, media } = session;

  async function addFiles(files) {
    const isStored = await dispatch(enqueueUploads(id, await storeMediaFiles(services, files)));
    showSaveToast(isStored, 'Added to the session.');
  }

  function confirmRemoval(item) {
    showDialog({
      title: `Remove this ${item.kind}?`,
      message: `The ${item.kind} is deleted from Cagework. The session stays.`,
      confirmTitle: 'Remove',
      onConfirm: () => dispatch(enqueueMediaDeletion(id, item.id)),
    });
  }

  if (media.length === 0 && !isEditable) return null;
  return (
    <Section title={isEditable ? formatTitle(media.length) : 'Photos and video'}>
      <MediaGrid
        items={media}
        remainingCount={isEditable ? MEDIA_LIMITS.itemCount - media.length : 0}
        onAdd={addFiles}
        onRemove={isEditable && confirmRemoval}
        onOpen={(initialIndex) =>
          navigation.navigate('MediaViewer', {
            title: session.drillName,
            media,
            session,
            initialIndex,
          })
        }
      />
    </Section>
  );
}
