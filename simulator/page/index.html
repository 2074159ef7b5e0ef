<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Synced Band simulator</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./page.css">
  </head>
  <body>
    <header>
      <h1>Synced Band <small>simulator</small></h1>
      <form id="room" inert>
        <label>The band
          <select name="band">
            <option value="takes">plays in takes</option>
            <option value="always">plays all the time</option>
            <option value="never">is silent</option>
          </select>
        </label>
        <label><input type="checkbox" name="listen" checked> Hear the band</label>
        <label><input type="checkbox" name="relay" checked> Relay</label>
        <label><input type="checkbox" name="largeText"> Large text</label>
        <button type="button" name="add">Add a phone</button>
      </form>
      <p id="message" role="status">Tuning up…</p>
    </header>
    <main></main>

    <template id="phone">
      <section class="phone">
        <div class="glass">
          <div class="status-bar" aria-hidden="true"><b></b><span></span></div>
          <div class="screen"></div>
          <div class="home-bar"></div>
          <div class="cover"></div>
        </div>
        <form>
          <label><input type="checkbox" name="wifi" checked> Wi-Fi</label>
          <label><input type="checkbox" name="elsewhere"> Other network</label>
          <label><input type="checkbox" name="lock"> Lock</label>
          <hr>
          <button type="button" name="call">Call</button>
          <button type="button" name="relaunch">Relaunch</button>
          <button type="button" name="back">System back</button>
          <hr>
          <label class="hears">Hears <output name="part"></output> <u>Choose a file…</u><input type="file" name="file" accept="audio/*"></label>
        </form>
      </section>
    </template>
    <script type="module" src="./main.js"></script>
  </body>
</html>
