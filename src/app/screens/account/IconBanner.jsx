import {BannerEntrance, FactionPanel, Icon} from 'app/components';

/**
 * A decorative banner that slides down from its rod.
 *
 * @param {object} props
 * @param {number} props.index Orders the entrance.
 * @param {{color: string, grandAlliance: string, icon: import('app/components/Icon').IconSource}} props.cloth
 * @param {number} props.width
 * @param {number} props.height
 */
export function IconBanner({index, cloth, width, height}) {
    const edgeDepth = Math.round(width * 0.28);
    const paddingTop = Math.max(edgeDepth, height - 1.9 * width);

    return (
        <BannerEntrance index={index}>
            <FactionPanel faction={cloth} edgeDepth={edgeDepth} style={{width, height, paddingTop}}>
                <Icon source={cloth.icon} size={Math.round(width * 0.48)} color="onFaction" strokeWidth={1.7} />
            </FactionPanel>
        </BannerEntrance>
    );
}
