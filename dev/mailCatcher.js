import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

const HOST = '127.0.0.1';
const LINK_PATTERN = /https?:\/\/\S+/;

/**
 * @typedef {object} CaughtMessage
 * @property {string} recipient
 * @property {string} subject
 * @property {string} text
 * @property {string} html
 * @property {string | null} link The first link in `text`.
 */

async function parseMessage(stream, envelope) {
    const {subject = '', text = '', html = ''} = await PostalMime.parse(await buffer(stream));
    return {recipient: envelope.rcptTo[0].address, subject, text, html, link: LINK_PATTERN.exec(text)?.[0] ?? null};
}

/**
 * Starts an SMTP server on loopback that delivers nothing.
 *
 * @param {number} port
 * @param {(message: CaughtMessage) => void} onMessage
 * @returns {Promise<void>}
 */
export async function startMailCatcher(port, onMessage) {
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, session, callback) {
            parseMessage(stream, session.envelope)
                .then(onMessage)
                .then(() => callback(), callback);
        },
    });
    smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
    await once(smtpServer.listen(port, HOST), 'listening');
}

/**
 * Starts an HTTP server on loopback. `GET /messages?to=ADDRESS` returns that recipient's messages, oldest first.
 *
 * @param {number} port
 * @param {CaughtMessage[]} messages Read on each request.
 * @returns {Promise<void>}
 */
export async function startMailbox(port, messages) {
    const httpServer = http.createServer((request, response) => {
        const {pathname, searchParams} = new URL(request.url, `http://${HOST}`);
        if (pathname !== '/messages') {
            response.writeHead(404).end();
            return;
        }
        const recipient = searchParams.get('to')?.toLowerCase();
        response.writeHead(200, {'Content-Type': 'application/json'});
        response.end(JSON.stringify(messages.filter((message) => message.recipient === recipient)));
    });
    await once(httpServer.listen(port, HOST), 'listening');
}
