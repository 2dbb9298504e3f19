import type { ReactNode } from 'react';

import { PhotoImage, type PhotoImageProps } from './PhotoImage';
import type { Photo } from '../../domain/records';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface PhotoTileProps extends PhotoImageProps, TouchableProps {
  photo: PhotoImageProps['photo'] & Partial<Pick<Photo, 'caption'>>;
  /** The accessible name, which the caption follows. */
  label: string;
  children?: ReactNode;
}

/** A pressable photo. The caller sizes it with `className` or `style`. */
export function PhotoTile({
  photo,
  frameAspectRatio,
  hasPlaceholderText,
  label,
  className = '',
  children,
  ...props
}: PhotoTileProps) {
  return (
    <Touchable
      aria-label={photo.caption ? `${label}: ${photo.caption}` : label}
      className={`overflow-hidden rounded-photo ${className}`}
      {...props}
    >
      <PhotoImage photo={photo} frameAspectRatio={frameAspectRatio} hasPlaceholderText={hasPlaceholderText} />
      {children}
    </Touchable>
  );
}
