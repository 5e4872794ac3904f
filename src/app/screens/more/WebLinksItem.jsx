import {useState} from 'react';
import Globe from 'lucide-react-native/icons/globe';
import {CardItem} from 'app/components';
import {WebLinksSheet} from 'app/components/listSharing/WebLinksSheet';

/** The row that lists the account's web links. It is free, so a link can be revoked after premium ends. */
export function WebLinksItem() {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <CardItem icon={Globe} title="Web links" hasChevron onPress={() => setIsOpen(true)} />
            {isOpen && <WebLinksSheet onClose={() => setIsOpen(false)} />}
        </>
    );
}
