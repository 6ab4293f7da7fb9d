import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useShadeCatalogue } from '../../hooks/useShadeCatalogue';
import { findSimilarShades } from '../../utils/relatedShades';
import RelatedShades from './RelatedShades';

jest.mock('../../hooks/useOpenShade');
jest.mock('../../hooks/useShadeCatalogue');
jest.mock('../../utils/relatedShades');

describe('RelatedShades', () => {
  test('scans the catalogue only after its first commit', () => {
    const shade = { id: 'sea-mist', hex: '#A9C7BF', hasFormula: true };
    const events = [];
    useShadeCatalogue.mockReturnValue({ data: [shade] });
    findSimilarShades.mockImplementation(() => {
      events.push('scan');
      return [];
    });

    render(
      <Profiler id="related-shades" onRender={() => events.push('commit')}>
        <RelatedShades shade={shade} />
      </Profiler>,
    );

    expect(events).toEqual(['commit', 'scan', 'commit']);
  });
});
