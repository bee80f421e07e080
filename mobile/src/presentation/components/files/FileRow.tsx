import { PDF_MIME_TYPE, type Attachment } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useFormatter } from '@hooks/useFormatter';
import { joinDetails } from '@shared/formatter';
import { ListRow, type ListRowProps } from '../display/ListRow';
import { IconTile } from '../display/Tile';

interface FileRowProps extends Partial<Omit<ListRowProps, 'leading' | 'subtitle'>> {
  file: Omit<Attachment, 'fileUrl'>;
  /** Follows the size in the subtitle. */
  detail?: string;
}

/** A PDF or an image. The title defaults to the file name. */
export function FileRow({ file, detail, ...props }: FileRowProps): ReactNode {
  const { formatFileSize } = useFormatter();
  const isPdf = file.mimeType === PDF_MIME_TYPE;
  return (
    <ListRow
      leading={
        <IconTile icon={isPdf ? 'file-pdf-box' : 'image-outline'} hue={isPdf ? 'rose' : 'sky'} />
      }
      title={file.fileName}
      subtitle={joinDetails(formatFileSize(file.sizeBytes), detail)}
      {...props}
    />
  );
}
