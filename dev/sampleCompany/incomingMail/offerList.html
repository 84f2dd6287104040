<!doctype html>
<html lang="en">
  <body style="margin: 0; font-family: Georgia, serif">
    <table
      role="presentation"
      width="600"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="background: #fbf6ec; color: #3b2a20"
    >
      <tr>
        <td style="padding: 16px 20px; background: #2f5741; color: #fbf6ec; letter-spacing: 3px">
          ALTURA GREEN COFFEE
        </td>
      </tr>
      <tr>
        <td>
          <img
            src="cid:harvest"
            width="600"
            height="220"
            alt="Coffee hills at sunrise"
            style="display: block"
          />
        </td>
      </tr>
      <tr>
        <td style="padding: 20px">
          <h1 style="margin: 0; font-size: 26px; line-height: 1.2">
            The new crop has landed in Busan
          </h1>
          <p>
            Three lots cleared customs this week. Hanbit has first choice for ten days, and samples
            leave the day you ask.
          </p>
          <table
            width="100%"
            cellpadding="8"
            cellspacing="0"
            style="
              font:
                14px Arial,
                sans-serif;
            "
          >
            <tr bgcolor="#efe3cb">
              <th align="left">Lot</th>
              <th align="right">Score</th>
              <th align="right">Per kg</th>
            </tr>
            <tr>
              <td><b>Ethiopia Guji</b><br />Peach, jasmine</td>
              <td align="right">87.5</td>
              <td align="right">₩14,200</td>
            </tr>
            <tr>
              <td><b>Colombia Huila</b><br />Red apple, panela</td>
              <td align="right">85.0</td>
              <td align="right">₩11,800</td>
            </tr>
            <tr>
              <td><b>Brazil Cerrado</b><br />Cocoa, hazelnut</td>
              <td align="right">83.0</td>
              <td align="right">₩8,900</td>
            </tr>
          </table>
          <p>
            <a
              href="https://altura.example/samples"
              style="
                display: inline-block;
                padding: 12px 24px;
                border-radius: 4px;
                background: #b3312c;
                color: #fff;
                font:
                  bold 16px Arial,
                  sans-serif;
                text-decoration: none;
              "
              >Request samples</a
            >
          </p>
          <img
            src="https://altura.example/images/farm-map.png"
            width="240"
            alt="Map of this season’s farms"
          />
        </td>
      </tr>
      <tr>
        <td
          style="
            padding: 16px 20px;
            background: #efe3cb;
            font:
              13px Arial,
              sans-serif;
          "
        >
          Questions? Write to
          <a href="mailto:camila@altura.example" style="color: #2f5741">Camila Restrepo</a>.
        </td>
      </tr>
    </table>
  </body>
</html>
