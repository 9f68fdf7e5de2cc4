import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { queueInvoiceFile } from '../stores/invoiceCapture';
import { showToast } from '../stores/toastStore';
import { playErrorHaptic } from '../utils/haptics';
import { useSession } from './useSession';

const PICKERS = {
  camera: { pickUri: (picker) => picker.takePhoto(), source: 'camera', isPhoto: true },
  library: { pickUri: (picker) => picker.choosePhoto(), source: 'upload', isPhoto: true },
  file: { pickUri: (picker) => picker.chooseFile(), source: 'upload', isPhoto: false },
};

const DEVICE_PROBLEM = {
  title: "We couldn't open that.",
  message: 'Try again, or choose a PDF, JPG or PNG.',
};

/** `capture(pickerName)` takes 'camera', 'library' or 'file', and ends in `onQueued(draftId)`. */
export function useInvoiceCapture({ onQueued }) {
  const services = useServices();
  const { business } = useSession();

  async function captureInvoice(pickerName) {
    const { pickUri, source, isPhoto } = PICKERS[pickerName];
    if (pickerName === 'camera' && !(await services.invoicePicker.requestCameraAccess())) {
      return { isCameraDenied: true };
    }
    const uri = await pickUri(services.invoicePicker);
    return uri ? queueInvoiceFile({ uri, source, isPhoto, business }, services) : {};
  }

  const mutation = useMutation({ mutationFn: captureInvoice });

  function handleSettled(result, error) {
    if (result?.draftId) {
      onQueued(result.draftId);
    } else if (error || result.problem) {
      playErrorHaptic();
    }
  }

  // The reset restores the camera button, for when the user returns having allowed access.
  function openCameraSettings() {
    mutation.reset();
    services.systemSettings.openSettings();
  }

  return {
    capture: (pickerName) => mutation.mutate(pickerName, { onSettled: handleSettled }),
    openCameraSettings,
    activePicker: mutation.isPending ? mutation.variables : null,
    problem: mutation.isError ? DEVICE_PROBLEM : mutation.data?.problem,
    isCameraDenied: Boolean(mutation.data?.isCameraDenied),
  };
}

/** Queues a photo that was taken while Android had stopped the app. */
export function usePendingPhotoRecovery() {
  const services = useServices();
  const { business } = useSession();

  const recoverPhoto = useEffectEvent(async () => {
    const uri = await services.invoicePicker.getPendingPhoto();
    if (!uri) {
      return;
    }
    const photo = { uri, source: 'camera', isPhoto: true, business };
    const { draftId } = await queueInvoiceFile(photo, services).catch(() => ({}));
    if (draftId) {
      showToast('Your photo is saved. Find it under Pay invoice.');
    } else {
      showToast("We couldn't save your photo. Take it again.", { tone: 'danger' });
    }
  });

  useEffect(() => {
    recoverPhoto();
  }, []);
}
