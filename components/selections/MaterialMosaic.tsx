import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { StoredImage } from '@/components/media/StoredImage';
import { ProposalThumbnail } from '@/components/proposals/ProposalThumbnail';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import type { Proposal } from '@/domain/proposal';
import { getThumbnailPath } from '@/domain/storage-paths';
import { radius, spacing } from '@/theme/tokens';
import { openProposal } from '@/utils/designer-routes';

export const FEATURED_HEIGHT = 216;
const ROW_HEIGHT = 92;
const MAX_ROW_LENGTH = 4;

/** Splits `proposals` into rows of nearly equal length. */
function splitIntoRows(proposals: readonly Proposal[]): Proposal[][] {
  if (proposals.length === 0) return [];
  const rowCount = Math.ceil(proposals.length / MAX_ROW_LENGTH);
  return chunk(proposals, Math.ceil(proposals.length / rowCount));
}

/** The first material is large, the next ones stand beside it, and the rest fill rows underneath. */
export function MaterialMosaic({ proposals }: { proposals: readonly Proposal[] }): ReactNode {
  const [featured, ...others] = proposals;
  if (featured === undefined) return null;
  // With three others, a third beside the first avoids a row of one.
  const sideCount = others.length === 3 ? 3 : 2;

  return (
    <View style={styles.mosaic}>
      <View style={[styles.row, { height: FEATURED_HEIGHT }]}>
        <MaterialTile proposal={featured} isFeatured style={styles.featured} />
        {others.length > 0 && (
          <View style={styles.side}>
            {others.slice(0, sideCount).map((proposal) => (
              <MaterialTile key={proposal.id} proposal={proposal} />
            ))}
          </View>
        )}
      </View>
      {splitIntoRows(others.slice(sideCount)).map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: ROW_HEIGHT }]}>
          {row.map((proposal) => (
            <MaterialTile key={proposal.id} proposal={proposal} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface MaterialTileProps {
  proposal: Proposal;
  isFeatured?: boolean;
  style?: StyleProp<ViewStyle>;
}

function MaterialTile({ proposal, isFeatured = false, style }: MaterialTileProps): ReactNode {
  const { t } = useTranslation();
  const imagePath = proposal.imagePaths[0] ?? null;
  return (
    <ImageTouchable
      imagePath={imagePath}
      accessibilityLabel={t('selections.imageOf', { productName: proposal.productName })}
      onPress={() => openProposal(proposal)}
      style={[styles.tile, style]}
    >
      {isFeatured && imagePath !== null ? (
        <StoredImage path={imagePath} thumbnailPath={getThumbnailPath(imagePath)} style={styles.image} />
      ) : (
        <ProposalThumbnail proposal={proposal} style={styles.image} />
      )}
      {imagePath === null && <PhotoLabel label={t('exports.noImage')} style={styles.label} />}
    </ImageTouchable>
  );
}

const styles = StyleSheet.create({
  mosaic: { gap: spacing.sm, borderRadius: radius.xl, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.sm },
  featured: { flex: 1.35 },
  side: { flex: 1, gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { width: '100%', height: '100%', borderRadius: radius.sm },
  label: { position: 'absolute' },
});
