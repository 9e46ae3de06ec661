import {StyleSheet, Text, View} from 'react-native';
import {colors, radius, space, tones} from '../../constants/theme';
import Icon from '../Common/Icon';

const CELL = 8;
const SHADES = [colors.text, colors.secondary, tones.accent.color, colors.text, colors.accentFill];

function Mosaic({columns, rows, style}) {
  return (
    <View style={[styles.mosaic, style]}>
      {Array.from({length: rows}, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({length: columns}, (__, column) => {
            const shade = SHADES[(column * (row + 2) + 3 * row + column ** 2) % SHADES.length];
            return <View key={column} style={[styles.cell, {backgroundColor: shade}]} />;
          })}
        </View>
      ))}
    </View>
  );
}

const Plate = ({masked}) =>
  masked ? (
    <Mosaic columns={11} rows={4} />
  ) : (
    <View style={styles.plate}>
      <Text allowFontScaling={false} style={styles.number}>
        AB·1234
      </Text>
    </View>
  );

const Face = ({masked}) => (
  <View style={styles.person}>
    <Icon name="user" size={56} color={colors.secondary} />
    {masked && <Mosaic columns={4} rows={4} style={styles.overFace} />}
  </View>
);

/** A drawing of one of the `plates` or `faces`, before and after. */
export default function MaskSample({kind}) {
  const Thing = kind === 'plates' ? Plate : Face;
  return (
    <View aria-hidden style={styles.sample}>
      <Thing />
      <Icon name="arrow-right" color={colors.secondary} />
      <Thing masked />
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    alignItems: 'center',
    backgroundColor: tones.accent.ground,
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: space.xl,
    height: 100,
    justifyContent: 'center',
  },
  mosaic: {borderRadius: 5, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  cell: {height: CELL, width: CELL},
  plate: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: 5,
    height: 4 * CELL,
    justifyContent: 'center',
    width: 11 * CELL,
  },
  number: {color: colors.ground, fontSize: 16, fontWeight: '800'},
  person: {alignItems: 'center'},
  overFace: {position: 'absolute', top: -1},
});
