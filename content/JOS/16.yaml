title: A walk around Ephraim
story: Sharing out the land
intro: Joseph, who had the colorful coat, had two sons, Manasseh and Ephraim. Their families have grown into two tribes. Let your fingers walk their border from the river to the sea.
talk: Ephraim’s children knew their home by a river, a brook and the sea. What would you tell someone to look for on the way to your home?

scenes:
  - from: 1
    title: Up from the waters of Jericho
    alt: A father and son of Joseph’s family set off uphill from the palm trees and spring of Jericho.
    picture: |
      oasis morning
      palm 14 middle
      spring 24 size:0.85
      man 60 walking happy holding:staff focus
      boy 82 pointing-up joyful
      mountain 78 far
  - from: 5
    title: Along the brook of Kanah
    alt: Children splash among the reeds of a brook, beside Ephraim’s ox banner.
    picture: |
      river noon
      boy 42 water praising size:1.5 focus
      girl 66 water left waving size:1.5
      banner 15 ox
      reeds 88
      frog 60
      reeds 70 back count:3

echoes: |
  1 through the hill country
  8 ended at the sea

questions: |
  100 | 8 | Where did the border of Ephraim’s land end in the west? | At the sea | At a cave | At a tower | At a forest
  200 | 4 | Manasseh and Ephraim were the children of whom? | Joseph | Moses | Judah | Aaron
  300 | 7 | Which river did Ephraim’s border reach after Jericho? | The Jordan | The Nile | The Euphrates | The Arnon
  400 | 10 | In which city did Ephraim let the Canaanites stay? | Gezer | Bethel | Shiloh | Janoah
  500 | 8 | To which brook did Ephraim’s border run westward from Tappuah? | Kanah | Zered | Eshcol | Kishon

puzzleWords: |
  4 Joseph | The father of Manasseh and Ephraim
  5 Ephraim | This tribe’s border followed the brook of Kanah
