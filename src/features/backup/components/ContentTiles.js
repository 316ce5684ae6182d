import StatTile from '../../../components/StatTile';
import TileRow from '../../../components/TileRow';
import { formatInteger } from '../../../utils/formatText';

/** Shows the `counts` of countContents. */
const ContentTiles = ({ counts }) => (
  <TileRow>
    <StatTile label="Cards" value={formatInteger(counts.cardCount)} />
    <StatTile label="Sales" value={formatInteger(counts.saleCount)} />
    <StatTile label="Photos" value={formatInteger(counts.photoCount)} />
  </TileRow>
);

export default ContentTiles;
