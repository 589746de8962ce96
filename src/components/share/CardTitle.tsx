import type { ReactElement } from 'react';

import { CardText } from './CardText';

interface CardTitleProps {
  title: string;
  align?: 'left' | 'center';
}

const MAX_ONE_LINE_LENGTH = 22;

export function CardTitle({ title, align }: CardTitleProps): ReactElement {
  const size = title.length > MAX_ONE_LINE_LENGTH ? 14 : 19;
  return (
    <CardText size={size} face="bold" align={align} numberOfLines={2}>
      {title}
    </CardText>
  );
}
