export { PitchTable } from './PitchTable';
export { ReviewScreen, NoPitches, type ReviewProps } from './ReviewScreen';
export { SessionHeading } from './SessionHeading';
export { SnapshotArea, SnapshotActions } from './Snapshot';
