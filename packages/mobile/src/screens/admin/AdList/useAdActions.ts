// Pause or resume, duplicate and delete: the actions on a stored ad.
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';

import type { MenuAction } from '../../../components';
import { useApi } from '../../../context/AuthContext';
import { useConfirm } from '../../../context/ConfirmContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import { useStackNavigation } from '../../../navigation/stack';
import {
  type Ad,
  cacheAd,
  deleteAd,
  duplicateAd,
  refreshAdList,
  setAdActive,
} from '../../../services/adAdmin';

type AdIdentity = Pick<Ad, 'id' | 'title' | 'status'>;

export function useAdActions(
  onDeleted?: () => void
): (ad: AdIdentity) => MenuAction[] {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutate: runAction, isPending: isDisabled } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showError,
  });

  async function togglePause(ad: AdIdentity) {
    const isActive = ad.status === 'paused';
    cacheAd(queryClient, api, await setAdActive(api, ad.id, isActive));
    showToast(`${ad.title} ${isActive ? 'resumed' : 'paused'}.`, 'success');
  }

  async function openDuplicate(ad: AdIdentity) {
    const duplicate = await duplicateAd(api, ad.id);
    cacheAd(queryClient, api, duplicate);
    showToast('This is the copy. It’s paused until you resume it.', 'success');
    navigation.push('AdEditor', { adId: duplicate.id });
  }

  async function confirmDeletion(ad: AdIdentity) {
    const isConfirmed = await confirm({
      title: `Delete ${ad.title}?`,
      message:
        'Its report is deleted too. To keep the report, pause the ad instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAd(api, ad.id);
    refreshAdList(queryClient);
    showToast(`${ad.title} deleted.`, 'success');
    onDeleted?.();
  }

  return ad => {
    const bindAction = (action: typeof togglePause) => ({
      isDisabled,
      onPress: () => runAction(() => action(ad)),
    });
    const pauseAction =
      ad.status === 'paused'
        ? { label: 'Resume', icon: Play }
        : { label: 'Pause', icon: Pause };
    return [
      ...(ad.status === 'ended'
        ? []
        : [{ ...pauseAction, ...bindAction(togglePause) }]),
      { label: 'Duplicate', icon: Copy, ...bindAction(openDuplicate) },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        ...bindAction(confirmDeletion),
      },
    ];
  };
}
