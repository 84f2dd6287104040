import { flattenUnitTree, formatUnitPath } from '@intray/rules/org/unitTree.js';
import { useDirectory } from '../store/directoryStore';

/** Returns an OptionSheet option for each unit, labelled with its path, in the order of the tree. */
export const useUnitOptions = () =>
  flattenUnitTree(useDirectory().units).map(({ id, path }) => ({
    value: id,
    label: formatUnitPath(path),
  }));
