- id: deborahs-palm
  name: Deborah’s palm tree
  verse: '4:5'
  words: palm tree
  note: Deborah’s courtroom was the shade of a tree, where anyone could come for help. Her name means “bee.”
- id: gideons-winepress
  name: Gideon’s winepress
  verse: '6:11'
  words: wine press
  note: A winepress is meant for grapes, but Gideon was hiding in it with his wheat. That is where the angel found him and called him mighty.
- id: pot-of-broth
  name: Gideon’s pot of broth
  verse: '6:19'
  words: broth
  note: Food was scarce, yet Gideon cooked a feast for his visitor. The Bible says that by welcoming strangers, some people have welcomed angels.
- id: gideons-fleece
  name: Gideon’s fleece
  verse: '6:37'
  words: fleece of wool
  note: The dew came down on the wool without a sound. The Church sings that Christ came just as quietly to the Virgin Mary.
- id: tumbling-barley-loaf
  name: The tumbling barley loaf
  verse: '7:13'
  words: barley bread
  note: Barley bread was the food of the poor. In this dream one plain loaf flattens a tent, just as Gideon’s little band would scatter a great army.
- id: torch-in-a-pitcher
  name: The torch in a pitcher
  verse: '7:16'
  words: torches
  note: The light stayed hidden until the clay was broken. Saint Paul says that we too carry God’s treasure in jars of clay.
- id: sweet-figs
  name: The fig tree’s sweet fruit
  verse: '9:11'
  words: good fruit
  note: In Jotham’s story, the fig tree would rather feed people than be king over them. It is one of the first parables in the Bible.
- id: riddle-honey
  name: The honey in the riddle
  verse: '14:18'
  words: honey
  note: 'A bee makes only a few drops of honey in her whole life. A psalm says that there is something sweeter still: the words of God.'
- id: riddle-lion
  name: The lion in the riddle
  verse: '14:18'
  words: lion
  note: Wild lions really lived in the Holy Land in Samson’s day. A lion’s roar can be heard five miles away.
