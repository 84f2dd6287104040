import { create } from 'zustand';
import { addSessionListener } from '../services/sessionEvents';

export const useSideMenuStore = create(() => ({ isOpen: false }));

export const openSideMenu = () => useSideMenuStore.setState({ isOpen: true });
export const closeSideMenu = () => useSideMenuStore.setState({ isOpen: false });

addSessionListener({ onEnd: closeSideMenu });
