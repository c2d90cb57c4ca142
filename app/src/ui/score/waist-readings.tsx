import type { ReadingField } from '@pfra/core/entry/waist-form';
import { LIMITS } from '@pfra/core/scoring/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Row } from '../controls/layout';
import { NumberField, type NumberFieldProps } from '../controls/number-field';

interface WaistReadingFieldsProps {
  fields: ReadingField[];
  propsOf(field: ReadingField): Omit<NumberFieldProps, 'label' | 'limit'>;
}

export function WaistReadingFields({ fields, propsOf }: WaistReadingFieldsProps): ReactElement {
  return (
    <Row wrap top>
      {fields.map((field) => (
        <NumberField
          key={field}
          label={field}
          limit={LIMITS.waist}
          style={styles.field}
          {...propsOf(field)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(82) } });
