import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';
import Section from './Section';

/** Rows in one card, with dividers between them. */
const RowGroup = ({ title, children }) => (
  <Section title={title}>
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  </Section>
);

export default RowGroup;
