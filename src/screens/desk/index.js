import DeskScanScreen from './DeskScanScreen';

export const screens = { DeskScan: DeskScanScreen };
