title: The borders of the land
story: A land to share
intro: Israel has never had a country of its own. Now God traces its edges for Moses, south, west, north and east.
talk: God chose a leader from each tribe so that the land would be shared fairly. What is a fair way to share something everyone wants?

speeches: |
  2 Command the | god | describing
  13 This is the | moses | announcing
  17 These are the | god

scenes:
  - from: 1
    title: From sea to sea
    alt: A picture map shows green Canaan inside a red border, with the great sea on one side and the Jordan and its two lakes on the other.
    picture: |
      desert wide
      canaan-borders
  - from: 13
    title: Those who will share it out
    alt: Eleazar, Joshua and Caleb gather around a big map of the land, with a measuring rope.
    picture: |
      tent-interior
      allotment-map 48 middle size:1.2 focus
      eleazar 12 vestments pointing
      joshua 74 left kneeling happy
      caleb 91 old left happy
      rope 48 size:1.3

echoes: |
  6 the great sea
  12 This shall be your land
  15 toward the sunrise

questions: |
  100 | 6 | What was the western border of the promised land? | The great sea | A high wall | A dark forest | A wide desert
  200 | 2 | What was the name of the land whose borders God gave to Moses? | Canaan | Egypt | Midian | Shinar
  300 | 17 | Which two men did God put in charge of dividing the land? | Eleazar and Joshua | Moses and Aaron | Eldad and Medad | Bezalel and Oholiab
  400 | 19 | Which prince of Judah was chosen to help divide the land? | Caleb | Nahshon | Bukki | Kemuel
  500 | 11 | Which sea did the east border reach after passing Riblah? | Chinnereth | Suph | Merom | Jazer

puzzleWords: |
  2 Canaan | The land whose borders God described
  12 Jordan | The river that runs down to the Salt Sea
