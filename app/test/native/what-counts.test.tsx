import { render, screen } from '@testing-library/react-native';
import { Drawing } from '../../src/features/what-counts/drawing';
import { SCENES } from '../../src/features/what-counts/scenes';

test('every position is drawn with the phone’s SVG, and described', () => {
  for (const scene of Object.values(SCENES).flat()) {
    render(<Drawing scene={scene} />);
    expect(screen.getByRole('img', { name: scene.description })).toBeOnTheScreen();
    expect(screen.getByText(scene.caption)).toBeOnTheScreen();
    expect(Object.values(scene.body).join()).not.toContain('NaN');
  }
});
