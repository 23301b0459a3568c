export { PitchTable } from './PitchTable';
export { ReviewScreen, NoPitches, type ReviewProps } from './ReviewScreen';
export { SessionHeading } from './SessionHeading';
export { SnapshotActions } from './SnapshotActions';
export { SnapshotArea } from './SnapshotArea';
