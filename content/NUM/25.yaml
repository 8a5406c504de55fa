title: Trouble at Peor
story: A new generation
intro: No curse could hurt Israel from outside. But now, almost at the promised land, the people themselves turn away from God.
talk: The Israelites were invited to do wrong, and they went along with it. How can you say no when a friend asks you to do something wrong?

speeches: |
  4 Take all the | god | gravely
  5 Everyone kill | moses
  11 Phinehas, the son | god | solemnly
  17 Harass the | god

scenes:
  - from: 1
    title: Bowing to other gods
    alt: Under an acacia tree, a Moabite leads Israelites in bowing to a stone idol, while Moses turns away weeping.
    picture: |
      wilderness sunset
      acacia 66 middle
      crowd 42 back men several bowing size:1.2
      idol 86 left size:1.7 focus
      moabite-prince 64 praying size:0.85 y:97
      moses 14 left weeping
  - from: 10
    title: A covenant of peace
    alt: The young priest Phinehas kneels in a beam of light at the tabernacle, beside the high priest’s turban.
    picture: |
      tabernacle-court dawn close
      light-beam 34
      phinehas 34 praying focus
      stool 74
      turban on:stool size:1.7

notes: |
  1 | sexual | At Shittim, men of Israel are unfaithful to God with women of Moab.
  4-8 | violent | Those who turned away are punished with death, and the plague stops when Phinehas the priest acts.
  14-15 | violent | The man and the woman who died were both from leading families.

echoes: |
  12 my covenant of peace
  13 for his God

questions: |
  100 | 2 | When the Israelites ate with the people of Moab, what did they bow down to? | Moab’s gods | Moab’s king | Moab’s flag | Moab’s army
  200 | 12 | God gave Phinehas his covenant of what? | Peace | Gold | Rain | Kings
  300 | 3 | To whom did Israel join itself near Moab, so that the LORD was angry? | Baal Peor | Dagon | Molech | Rimmon
  400 | 11 | Who was the father of Phinehas? | Eleazar | Ithamar | Joshua | Korah
  500 | 13 | What did God promise to Phinehas and his offspring? | An everlasting priesthood | An everlasting royal throne | A walled city of their own | A double harvest every year

puzzleWords: |
  11 Aaron | The grandfather of Phinehas
