import clsx from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './SectionLabel';

function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

interface GroupProps {
  title?: string;
  children: ReactNode;
}

/** A rounded surface with a divider between its direct children. */
export function Group({ title, children }: GroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      {!!title && <SectionLabel>{title}</SectionLabel>}
      <View className="overflow-hidden rounded-group bg-surface">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a Group, for virtualised lists that render rows one by one. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-group',
        isLast && 'rounded-b-group',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
