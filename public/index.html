<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
    <script>
      // SQLite loads while the app's bundle does. platform/database.web.js takes the worker over.
      window.earlyDatabaseWorker = new Worker("/databaseWorker.js?sqlite3.dir=/sqlite");
      window.earlyDatabaseWorker.onerror = () => delete window.earlyDatabaseWorker;
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
