{#- Mail clients need tables and inline styles, and load no fonts. -#}
<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #F2EBDC; font: 16px/1.4 Barlow, Helvetica, Arial, sans-serif; color: #554A3C">
    <table role="presentation" align="center" cellspacing="0" style="width: 100%; max-width: 440px; text-align: center">
        <tr>
            <td style="padding: 18px; border-radius: 12px 12px 0 0; border-bottom: 2px solid #E4B865; background: #7A1E1C; font: bold 26px Grenze, Georgia, serif; color: #FFF6E3">
                <span aria-hidden="true" style="font-size: 11px; vertical-align: middle; color: #E4B865">◆</span>
                Warhost
                <span aria-hidden="true" style="font-size: 11px; vertical-align: middle; color: #E4B865">◆</span>
            </td>
        </tr>
        <tr>
            <td style="padding: 28px 24px; border: 1px solid #DDD2BA; border-top: 0; border-radius: 0 0 12px 12px; background: #FDFAF3">
                <h1 style="margin: 0 0 10px; font: bold 24px/1.2 Grenze, Georgia, serif; color: #221B14">{{ content.subject }}</h1>
                <p style="margin: 0 0 24px">{{ content.instruction }}</p>
                <a href="{{ link }}" style="display: block; padding: 13px; border-radius: 4px; background: #2A2018; font-weight: bold; color: #F3D594; text-decoration: none">{{ content.button_label }}</a>
                <p style="margin: 24px 0 0; font-size: 14px">The link works once, for {{ self::LIFETIME_MINUTES }} minutes.<br>{{ content.footnote }}</p>
            </td>
        </tr>
        <tr>
            <td style="padding: 16px; font-size: 13px; color: #6A5E4D">Warhost is an unofficial fan creation, not affiliated with Games Workshop.</td>
        </tr>
    </table>
</body>
</html>
