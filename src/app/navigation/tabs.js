import BookOpen from 'lucide-react-native/icons/book-open';
import Dices from 'lucide-react-native/icons/dices';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Swords from 'lucide-react-native/icons/swords';

export const HOME_TAB = 'Lists';

export const TABS = [
    {name: HOME_TAB, icon: ScrollText},
    {name: 'Games', icon: Swords},
    {name: 'Rules', icon: BookOpen},
    {name: 'Calculator', icon: Dices},
    {name: 'More', icon: Ellipsis},
];

/**
 * Replaces the stack with a tab. Home always stays beneath, so Android Back returns to it before leaving the app.
 *
 * @param {import('@react-navigation/native').NavigationProp<any>} navigation
 * @param {string} tabName
 * @param {...{name: string, params?: object}} pushedRoutes Screens to open above the tab.
 */
export function openTab(navigation, tabName, ...pushedRoutes) {
    const {routes} = navigation.getState();
    const tabRoutes = [...new Set([HOME_TAB, tabName])].map(
        (name) => routes.find((route) => route.name === name) ?? {name},
    );
    navigation.reset({routes: [...tabRoutes, ...pushedRoutes]});
}
