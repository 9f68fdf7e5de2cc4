import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useClipboard } from '../../hooks/useClipboard';
import { useInvoiceCapture } from '../../hooks/useInvoiceCapture';
import { useSession } from '../../hooks/useSession';
import { usePalette } from '../../styles/palette';

function HeroCard({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.hero}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="heading" align="center" style={styles.heroTitle}>
        {title}
      </AppText>
      <AppText variant="callout" color="textSecondary" align="center" style={styles.heroMessage}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

function PickerRow({ icon, isBusy, ...props }) {
  const palette = usePalette();
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      trailing={isBusy && <ActivityIndicator aria-label="Preparing" color={palette.primary} />}
      hasChevron={!isBusy}
      {...props}
    />
  );
}

export function CaptureOptions({ onQueued, onEnterDetails }) {
  const { business } = useSession();
  const { copyText } = useClipboard();
  const { capture, openCameraSettings, activePicker, problem, isCameraDenied } = useInvoiceCapture({
    onQueued,
  });
  const startCapture = (pickerName) => activePicker === null && capture(pickerName);

  return (
    <>
      {isCameraDenied ? (
        <HeroCard
          icon="camera-outline"
          tone="warning"
          title="Camera access is off"
          message="Upload the invoice instead, or allow the camera in your phone's settings."
        >
          <Button
            label="Upload instead"
            icon="cloud-upload-outline"
            onPress={() => startCapture('file')}
            style={styles.heroButton}
          />
          <TextButton
            label="Open settings"
            onPress={openCameraSettings}
            style={styles.settingsButton}
          />
        </HeroCard>
      ) : (
        <HeroCard
          icon="scan-outline"
          title="Snap it, we'll read it"
          message="Lay the invoice flat with all four corners in view."
        >
          <Button
            label="Take a photo"
            icon="camera"
            isLoading={activePicker === 'camera'}
            onPress={() => startCapture('camera')}
            style={styles.heroButton}
          />
        </HeroCard>
      )}
      {problem && <Notice tone="danger" {...problem} />}
      <ListCard>
        <PickerRow
          icon="document-attach-outline"
          title="Upload a file"
          subtitle={'PDF, JPG or PNG, up\u00A0to\u00A010\u00A0MB'}
          isBusy={activePicker === 'file'}
          onPress={() => startCapture('file')}
        />
        <PickerRow
          icon="images-outline"
          title="Choose a photo"
          subtitle="From your photo library"
          isBusy={activePicker === 'library'}
          onPress={() => startCapture('library')}
        />
        <ListRow
          leading={<IconTile icon="mail-outline" />}
          title="Email it in"
          // A zero-width space lets a long address wrap at the "@" instead of inside a word.
          subtitle={business.inboundEmail.replace('@', '\u200B@')}
          label={`Email it in. Copy the address ${business.inboundEmail}`}
          trailing={<Icon name="copy-outline" color="primary" />}
          onPress={() => copyText(business.inboundEmail, 'Email address')}
        />
        <PickerRow
          icon="create-outline"
          title="Enter the details"
          subtitle="No file needed"
          onPress={onEnterDetails}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: 20 },
  heroTitle: { marginTop: 12 },
  heroMessage: { marginTop: 4, marginBottom: 16 },
  heroButton: { alignSelf: 'stretch' },
  settingsButton: { marginTop: 4, marginBottom: -10 },
});
