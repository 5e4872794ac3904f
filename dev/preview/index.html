<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <link rel="icon" href="data:," />
        <title>Warhost</title>
        <style>
            * {
                scrollbar-width: none;
                text-rendering: geometricPrecision;
            }
            html,
            body {
                height: 100%;
                margin: 0;
                overflow: hidden;
                background: #453f39;
            }
            #root {
                display: flex;
                height: 100%;
                max-width: 430px;
                margin: auto;
                overflow: clip;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./main.js"></script>
    </body>
</html>
