import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { requestRoute } from '../stores/pendingRouteStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { parseSignInLink } from '../utils/signInInput';

function openSignInLink(url) {
  const params = parseSignInLink(url);
  if (!params) {
    return;
  }
  if (useSessionStore.getState().token) {
    showToast("You're already signed in.", { tone: 'primary' });
  } else {
    requestRoute({ name: 'SignInCode', params });
  }
}

/** Handles the link in the sign-in email, whether it launches the app or arrives while it runs. */
export function useSignInLinks() {
  const { links } = useServices();
  useEffect(() => {
    links.getInitialUrl().then(openSignInLink);
    return links.subscribe(openSignInLink);
  }, [links]);
}
