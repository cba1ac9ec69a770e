import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { useBackend, useOnline } from '@app/data';
import { type Picture, useDevice } from '@app/device';
import { useGallery } from '@app/features/camera/hooks/useGallery';
import { makeStyles, size, space } from '@app/theme';
import { problemOf } from '@app/utils/problemOf';

import { Logo } from './Logo';

/** Uploads, replaces or removes the organisation's logo, without waiting for the form's Save. */
export function LogoGroup({ logoId }: { logoId: string | null }): ReactElement {
  const styles = useStyles();
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();
  const { photoFiles } = useDevice();
  const [uploading, setUploading] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const fail = (error: unknown): void => setRefusal(problemOf(error).detail);

  async function upload(picture: Picture): Promise<void> {
    setUploading(true);
    try {
      const image = await photoFiles.forUpload(picture);
      await backend.call('setLogo', { image });
      notify(i18n.t('Logo saved'));
    } finally {
      photoFiles.release(picture);
      setUploading(false);
    }
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: i18n.t('Remove the logo?'),
      message: i18n.t('Reports that were generated earlier keep it.'),
      confirmLabel: i18n.t('Remove'),
      destructive: true,
    });
    if (!confirmed) return;
    setRefusal(undefined);
    await backend.call('removeLogo', {});
    notify(i18n.t('Logo removed'));
  }

  const gallery = useGallery({
    several: false,
    takesDrops: false,
    onPick({ pictures: [picture], refusals }) {
      setRefusal(refusals[0]);
      if (picture) upload(picture).catch(fail);
    },
  });
  const offer = logoId ? i18n.t('Replace logo') : i18n.t('Upload a logo');

  return (
    <>
      <Group
        label={i18n.t('Logo')}
        footer={i18n.t(
          'A JPEG, PNG, WebP or HEIC. It is saved at once, and appears on new reports and shared links.',
        )}
      >
        {!!logoId && (
          <Logo
            logoId={logoId}
            height={size.emblem}
            style={styles.paper}
            fallback={
              <Row
                icon="image-off-outline"
                label={i18n.t('Your logo is saved')}
                detail={
                  online
                    ? i18n.t('It cannot be shown just now')
                    : i18n.t('It will show once the server can be reached')
                }
              />
            }
          />
        )}
        <Row
          kind="action"
          icon="image-outline"
          label={uploading ? i18n.t('Uploading…') : offer}
          disabled={!online}
          onPress={() => uploading || gallery.open()}
        />
        {!!logoId && (
          <Row
            kind="destructive"
            icon="trash-can-outline"
            label={i18n.t('Remove logo')}
            disabled={!online || uploading}
            onPress={() => void remove().catch(fail)}
          />
        )}
      </Group>
      {!!refusal && <Banner inset tone="wrong" message={refusal} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    alignItems: 'center',
    padding: space.xl,
    backgroundColor: colors.paper,
  },
}));
