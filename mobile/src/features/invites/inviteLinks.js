import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { selectPendingInviteCode, setPendingInviteCode } from '../auth/authSlice';

const INVITE_LINK_PATTERN = /^cagework:\/\/invite\/([a-z0-9]+)/i;

/** Ignores case, spaces and punctuation, as the server does. */
export function normalizeCode(text) {
  return text.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

/** Keeps the code of an invite link, from a cold or a warm start, until the user is signed in. */
export function useInviteLinks() {
  const dispatch = useDispatch();
  const { links } = useServices();

  useEffect(() => {
    function handleUrl(url) {
      const code = url?.match(INVITE_LINK_PATTERN)?.[1];
      if (code) dispatch(setPendingInviteCode(normalizeCode(code)));
    }

    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [dispatch, links]);
}

/** Opens a kept invite code. The first screen of each signed-in navigator calls it. */
export function usePendingInviteNavigation() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const code = useSelector(selectPendingInviteCode);

  useEffect(() => {
    if (!code) return;
    dispatch(setPendingInviteCode(null));
    navigation.push('AcceptInvite', { code });
  }, [code, dispatch, navigation]);
}
