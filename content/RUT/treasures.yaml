- id: bread-of-bethlehem
  name: The bread of Bethlehem
  verse: '1:6'
  words: bread
  note: Bethlehem means “house of bread.” News of bread brought Naomi home to the town where Jesus, the Bread of Life, would be born.
- id: barley-harvest
  name: The first barley
  verse: '1:22'
  words: barley
  note: Barley is the first grain to ripen in spring, around Passover. Naomi came home feeling empty just as the fields were growing full.
- id: reapers-water-jars
  name: The reapers’ water jars
  verse: '2:9'
  words: vessels
  note: Harvesting is hot work, and every drop had to be hauled from a well. Boaz told Ruth, a stranger, to drink as if she were one of his own household.
- id: morsel-in-vinegar
  name: Ruth’s morsel of bread
  verse: '2:14'
  words: morsel
  note: Harvesters dipped their bread in sour wine to freshen it in the heat. Boaz made room for Ruth at the meal, and she saved some of her food for Naomi.
- id: ephah-of-barley
  name: Ruth’s ephah of barley
  verse: '2:17'
  words: ephah of barley
  note: An ephah of barley weighs about as much as a three-year-old. Ruth found so much because Boaz told his workers to drop some on purpose.
- id: threshing-floor
  name: The threshing floor
  verse: '3:2'
  words: threshing floor
  note: Farmers tossed their grain into the evening breeze. The light husks blew away, and the good seed fell at their feet.
- id: ruths-mantle
  name: Ruth’s mantle
  verse: '3:15'
  words: mantle
  note: A mantle is a big, warm shawl. Boaz filled Ruth’s with barley so that she would not go back to Naomi with empty hands.
- id: bethlehem-gate
  name: The gate of Bethlehem
  verse: '4:1'
  words: gate
  note: Everyone passed through the gate on the way to the fields, so it was the place to settle things. Promises made there had the whole town as witnesses.
- id: kinsmans-sandal
  name: The kinsman’s sandal
  verse: '4:7'
  words: sandal
  note: Handing over a sandal was like signing your name. This one let Boaz marry Ruth, who became the great-grandmother of King David.
