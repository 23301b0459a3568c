<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <link rel="icon" href="data:," />
        <title>Mittmark</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                background: #0b1f3a;
            }
            /* As in a native app, quick taps neither zoom nor select text. */
            #root {
                display: flex;
                overflow: clip;
                touch-action: manipulation;
                user-select: none;
            }
            /* A wide desktop window shows a phone. A narrower one shows the tablet layout. */
            @media (min-width: 1100px) and (pointer: fine) {
                body {
                    display: grid;
                    place-items: center;
                }
                #root {
                    width: 390px;
                    height: min(844px, 96vh);
                    border-radius: 20px;
                    box-shadow: 0 0 0 6px #486581;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
