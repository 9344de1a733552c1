import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from './Card';

export function Divider() {
  return <View className="h-px bg-divider" />;
}

/** A card of ListRow, DetailRow, OptionRow or SwitchRow children. */
export function ListGroup({children}: {children: ReactNode}) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padding="horizontal" className="py-1">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
